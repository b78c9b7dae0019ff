import useCoverPhoto from "@hooks/useCoverPhoto";
import CoverPhoto from "../CoverPhoto";

/** A package's uploaded photo, or else its drawn scene. */
const PackageCover = ({ item, ...rest }) => (
  <CoverPhoto
    scene={item.scene}
    variant={item.id}
    photoUri={useCoverPhoto(item.coverUrl)}
    {...rest}
  />
);

export default PackageCover;
