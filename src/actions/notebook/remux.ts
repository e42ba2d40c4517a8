import {
	ADTS,
	ALL_FORMATS,
	BufferTarget,
	CustomSource,
	EncodedAudioPacketSource,
	EncodedPacketSink,
	Input,
	MP4,
	Mp4OutputFormat,
	Output,
} from "mediabunny";
import type { ByteSource } from "@/src/device/files/contract";
import { logAs } from "@/src/logger";
import { stopIfCancelled } from "@/src/utils/errors";
import { yieldToScreen } from "@/src/utils/pause";
import { isPause } from "@/src/utils/steps";

/** Room for tags and a cut-off frame. More means sound that one track cannot hold. */
const MAX_UNCOPIED_BYTES = 16 * 1024;

/**
 * The sound of an `.aac` file as M4A, up to its last whole frame and not encoded again.
 * Null when the file holds something else, or when sound would be lost.
 */
export async function remuxToM4a(
	source: ByteSource,
	signal?: AbortSignal,
): Promise<Uint8Array | null> {
	const input = new Input({
		formats: ALL_FORMATS,
		source: new CustomSource({
			getSize: () => source.size,
			read: (start, end) => source.read(start, end - start),
			prefetchProfile: "fileSystem",
			handleUnhandledError: logAs("Read ahead in a recording"),
		}),
	});
	try {
		const format = (await input.canRead()) && (await input.getFormat());
		if (format === MP4) return await source.read(0, source.size);
		const track = format === ADTS && (await input.getPrimaryAudioTrack());
		const decoderConfig = track && (await track.getDecoderConfig());
		if (!track || !decoderConfig) return null;

		const target = new BufferTarget();
		const output = new Output({ format: new Mp4OutputFormat({ fastStart: false }), target });
		const sound = new EncodedAudioPacketSource("aac");
		output.addAudioTrack(sound);
		await output.start();
		const frames = new EncodedPacketSink(track);
		let copiedBytes = 0;
		let frame = await frames.getFirstPacket();
		for (let count = 0; frame; count++) {
			copiedBytes += frame.byteLength;
			await sound.add(frame, { decoderConfig });
			if (isPause(count)) {
				await yieldToScreen();
				stopIfCancelled(signal);
			}
			frame = await frames.getNextPacket(frame);
		}
		await output.finalize();
		const isWhole = source.size - copiedBytes <= MAX_UNCOPIED_BYTES;
		return isWhole && target.buffer ? new Uint8Array(target.buffer) : null;
	} finally {
		input.dispose();
	}
}
