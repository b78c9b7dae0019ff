import { z } from "zod";

export const bookingCardAnswer = z.object({});
