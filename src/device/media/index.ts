import { images } from "../images";
import { pdf } from "../pdf";
import { player } from "../player";
import { recogniser } from "../recogniser";
import { scratch } from "../scratch";
import type { MediaDevices } from "./contract";

export const mediaDevices: MediaDevices = { scratch, images, pdf, player, recogniser };
