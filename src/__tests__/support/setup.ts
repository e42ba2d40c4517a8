// @exodus/bytes takes Node's Buffer as a sign that TextDecoder is Node's too, but here it is Expo's.
// Loaded without Buffer, it takes the path that it takes on a phone.
const nodeBuffer = globalThis.Buffer;
Object.assign(globalThis, { Buffer: undefined });
require("@exodus/bytes/utf8.js");
Object.assign(globalThis, { Buffer: nodeBuffer });
