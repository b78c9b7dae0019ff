import { z } from "zod";

export const requestCardAnswer = z.object({});
