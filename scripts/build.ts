import { buildWeb } from "./launcher/web-build";

buildWeb();
