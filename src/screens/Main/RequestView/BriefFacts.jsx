import { useTranslation } from "react-i18next";
import BedDouble from "lucide-react-native/icons/bed-double";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import MapPin from "lucide-react-native/icons/map-pin";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import Users from "lucide-react-native/icons/users";
import IconLine from "@components/IconLine";
import { formatDayRange, tourLength } from "@core/days";
import { describeGroup, describeStars } from "@utils/requestText";

const BriefFacts = ({ request }) => {
  const { t } = useTranslation();
  const { startDate, endDate, singles } = request;
  const length = t("common.days", { count: tourLength(startDate, endDate) });
  const facts = [
    [Users, describeGroup(request)],
    [CalendarDays, formatDayRange(startDate, endDate), length],
    [MapPin, request.destinations.join(", ")],
    [
      BedDouble,
      describeStars(request.hotelTier),
      singles && t("proposal.singles", { count: singles }),
    ],
    [NotebookPen, request.notes],
  ];

  return facts
    .filter(([, text]) => text)
    .map(([icon, ...parts], index) => (
      <IconLine key={index} icon={icon} tone="ink" text={parts.filter(Boolean).join(" · ")} />
    ));
};

export default BriefFacts;
