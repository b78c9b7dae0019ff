import { useQuery } from "@tanstack/react-query";
import KEYS from "@api/queryKeys";
import { listPlaces } from "@api/services/places";

const NONE = [];

/** The query for the operator's places, with `places` empty until they arrive. */
export default function usePlaces() {
  const query = useQuery({ queryKey: [KEYS.places], queryFn: listPlaces });
  return { ...query, places: query.data?.items ?? NONE };
}
