import NewPartner from "./NewPartner";
import PartnerDetails from "./PartnerDetails";

const PartnerForm = ({ route: { params } }) =>
  params?.partnerId ? <PartnerDetails partnerId={params.partnerId} /> : <NewPartner />;

export default PartnerForm;
