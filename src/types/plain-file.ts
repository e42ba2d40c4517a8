/** An unencrypted file outside the library: picked, received, recorded or about to be shared. */
export interface PlainFile {
	/** A `file:` address on a phone, a `blob:` address in the browser. */
	uri: string;
	name: string;
	mimeType: string;
}
