import CalendarCheck from "lucide-react-native/icons/calendar-check";
import CircleUserRound from "lucide-react-native/icons/circle-user-round";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import House from "lucide-react-native/icons/house";
import Inbox from "lucide-react-native/icons/inbox";
import ListChecks from "lucide-react-native/icons/list-checks";
import Settings2 from "lucide-react-native/icons/settings-2";
import Sparkles from "lucide-react-native/icons/sparkles";
import ROUTES from "../routeNames";

const SHARED = [
  ROUTES.BookingView,
  ROUTES.TravellerForm,
  ROUTES.ManifestImport,
  ROUTES.ThreadView,
  ROUTES.AlertChoices,
];

/** Each audience's tabs, in order and with their icons, and the screens pushed over them. */
export const PARTNER_APP = {
  tabs: {
    [ROUTES.Home]: House,
    [ROUTES.RequestList]: ClipboardList,
    [ROUTES.AskAi]: Sparkles,
    [ROUTES.BookingList]: CalendarCheck,
    [ROUTES.Me]: CircleUserRound,
  },
  pushed: [
    ...SHARED,
    ROUTES.PackageList,
    ROUTES.PackageView,
    ROUTES.PackageBooking,
    ROUTES.RequestForm,
    ROUTES.RequestView,
    ROUTES.ProposalView,
    ROUTES.ChangeRequest,
    ROUTES.ClientCopy,
    ROUTES.Colleagues,
    ROUTES.Brand,
  ],
};

export const OPS_APP = {
  tabs: {
    [ROUTES.ReviewQueue]: ListChecks,
    [ROUTES.BookingList]: CalendarCheck,
    [ROUTES.ManagerInbox]: Inbox,
    [ROUTES.SetupMenu]: Settings2,
    [ROUTES.Me]: CircleUserRound,
  },
  pushed: [
    ...SHARED,
    ROUTES.ProposalEditor,
    ROUTES.RequestArchive,
    ROUTES.CompanyForm,
    ROUTES.AccessRequests,
    ROUTES.StaffList,
    ROUTES.PartnerList,
    ROUTES.PartnerForm,
    ROUTES.PackageDesk,
    ROUTES.PackageEditor,
    ROUTES.RateTables,
    ROUTES.RateRows,
    ROUTES.RateForm,
    ROUTES.RateImport,
  ],
};
