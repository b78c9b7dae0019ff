export const listBookings = async () => ({ items: [], nextCursor: null });
export const sumYearToDate = async () => ({ year: 0, pax: 0, value: "0.00", bookings: 0 });
