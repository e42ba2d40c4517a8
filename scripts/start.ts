import { serve } from "./launcher/server";
import { buildWeb, WEB_BUILD } from "./launcher/web-build";

/** Fixed, because the browser keeps one library for each address. */
const DEFAULT_PORT = 8347;

async function start(): Promise<void> {
	const port = Number(process.env.PORT || DEFAULT_PORT);
	buildWeb();
	await serve(WEB_BUILD, port);
	const address = `http://127.0.0.1:${port}`;
	console.log(`Private Library is at ${address}. Press Ctrl+C to stop.`);
	if (process.env.BROWSER === "none") return;
	const { default: open } = await import("open");
	await open(address);
}

start().catch((error: NodeJS.ErrnoException) => {
	console.error(
		error.code === "EADDRINUSE"
			? "That port is in use. Is the app already running? Another PORT opens another, separate library."
			: error.message,
	);
	process.exitCode = 1;
});
