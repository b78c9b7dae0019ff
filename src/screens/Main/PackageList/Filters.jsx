import { useTranslation } from "react-i18next";
import Rail from "@components/Rail";
import { PACKAGE_KINDS, PACKAGE_SORTS } from "@core/schemas/package";
import { usePackageCities } from "@hooks/usePackages";
import usePlaces from "@hooks/usePlaces";
import FilterChip from "./FilterChip";

export const LENGTHS = {
  short: { maxDays: 4 },
  week: { minDays: 5, maxDays: 7 },
  long: { minDays: 8, maxDays: 10 },
  grand: { minDays: 11 },
};

const Filters = ({ chosen, onChange }) => {
  const { t } = useTranslation();
  const { places } = usePlaces();
  const cities = usePackageCities();
  const [, ...sorts] = PACKAGE_SORTS;

  const options = {
    city: cities.map(({ name, packages }) => ({
      value: name,
      label: name,
      detail: t("packages.cityCount", { count: packages }),
      keywords: places.find((place) => place.name === name)?.aliases,
    })),
    length: Object.keys(LENGTHS).map((value) => ({ value, label: t(`packages.length.${value}`) })),
    kind: PACKAGE_KINDS.map((value) => ({ value, label: t(`packages.kind.${value}`) })),
    sort: sorts.map((value) => ({ value, label: t(`packages.sort.${value}`) })),
  };

  return (
    <Rail gap={8}>
      {Object.keys(options).map((name) => (
        <FilterChip
          key={name}
          title={t(`packages.filter.${name}`)}
          anyLabel={t(`packages.unfiltered.${name}`)}
          options={options[name]}
          value={chosen[name]}
          onChange={(value) => onChange({ ...chosen, [name]: value })}
        />
      ))}
    </Rail>
  );
};

export default Filters;
