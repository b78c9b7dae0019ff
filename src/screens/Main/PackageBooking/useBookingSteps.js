import { useEffect, useState } from "react";
import { useNavigation } from "@react-navigation/native";
import { bookingSchema } from "@core/schemas/booking";
import { useBookPackage } from "@hooks/usePackages";
import useSchemaForm from "@hooks/useSchemaForm";
import useToday from "@hooks/useToday";
import ROUTES from "@navigation/routeNames";
import { quoteFor } from "@utils/packageQuote";

/**
 * The form, then one confirmation. The quote is held while the sheet is open, so the price cannot
 * move under the agent's thumb: the server refuses a stale one, and the sheet shows the new one.
 */
export default function useBookingSteps(offered, pax) {
  const navigation = useNavigation();
  const today = useToday();
  const schema = bookingSchema({ today, offered });
  const blank = { packageId: offered.id, pax, startDate: null, leadName: "" };
  const form = useSchemaForm(schema, blank, { mode: "onChange" });
  const book = useBookPackage();
  const [review, setReview] = useState(null);
  const [reviewing, setReviewing] = useState(false);
  const [bookingId, setBookingId] = useState(null);
  const close = () => setReviewing(false);

  // The chosen day may be closed, or become today, while the form is open.
  useEffect(() => {
    if (form.getValues("startDate")) form.trigger("startDate");
  }, [form, today, offered.closedDates]);

  const openReview = form.submit({
    run(order) {
      setReview({ order, quote: quoteFor(offered, order.pax) });
      setReviewing(true);
    },
  });

  const explainRefusal = (error) => {
    if (error.code === "price_changed") {
      const quote = { ...review.quote, ...error.details.quote };
      setReview({ ...review, quote, priceChange: error.message });
      return true;
    }
    const faults = Object.entries(error.fields);
    faults.forEach(([name, message]) => form.setError(name, { type: "server", message }));
    if (faults.length > 0) close();
    return faults.length > 0;
  };

  const confirm = () =>
    book.run(
      { ...review.order, expectedNet: review.quote.netPrice },
      {
        onSuccess: ({ id }) => setBookingId(id),
        onError: explainRefusal,
      },
    );

  const sheet = {
    review,
    visible: reviewing && !bookingId,
    // Still busy while it slides away, since another tap would carry a new key.
    busy: book.busy || Boolean(bookingId),
    onConfirm: confirm,
    onClose: () => !book.busy && close(),
    onHidden: () => bookingId && navigation.replace(ROUTES.BookingView, { bookingId }),
  };
  return { form, openReview, sheet };
}
