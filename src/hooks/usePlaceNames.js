import usePlaces from "./usePlaces";

/** Gives a place's accented name, or the plain one when the catalogue has none. */
export default function usePlaceNames() {
  const { places } = usePlaces();
  return (name) => places.find((place) => place.name === name)?.localName || name;
}
