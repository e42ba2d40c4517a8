import type { Images } from "../images/contract";
import type { Pdf } from "../pdf/contract";
import type { Player } from "../player/contract";
import type { Recogniser } from "../recogniser/contract";
import type { Scratch } from "../scratch/contract";

/** The devices that take in and read pictures, PDFs and audio. */
export interface MediaDevices {
	scratch: Scratch;
	images: Images;
	pdf: Pdf;
	player: Player;
	recogniser: Recogniser;
}
