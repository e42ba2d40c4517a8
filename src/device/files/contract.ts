export interface ByteSource {
	size: number;
	read(offset: number, length: number): Promise<Uint8Array>;
	close(): Promise<void>;
}

export interface ByteSink {
	write(bytes: Uint8Array): Promise<void>;
}
