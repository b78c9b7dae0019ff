import { z } from "zod";

export const packageCardAnswer = z.object({});
