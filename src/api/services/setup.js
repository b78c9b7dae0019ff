import http from "../http";
import PATHS from "../paths";

const partnerPath = (id) => `${PATHS.partners}/${id}`;

/** Without a partner, the people are the operator's staff. */
const peoplePath = (partnerId) => (partnerId ? `${partnerPath(partnerId)}/users` : PATHS.staff);

export const changeOperator = (details) => http.patch(PATHS.operator, details);

export const listAccessRequests = (params) => http.get(PATHS.accessRequests, { params });

export const approveAccess = ({ id, tier }) =>
  http.post(`${PATHS.accessRequests}/${id}/approve`, { tier });

export const rejectAccess = (id) => http.post(`${PATHS.accessRequests}/${id}/reject`, {});

export const listPartners = (params) => http.get(PATHS.partners, { params });

export const fetchPartner = (id) => http.get(partnerPath(id));

export const addPartner = (partner, once) => http.post(PATHS.partners, partner, once);

export const changePartner = (id, changes) => http.patch(partnerPath(id), changes);

export const listPeople = (partnerId, params) => http.get(peoplePath(partnerId), { params });

export const invitePerson = (partnerId, person, once) =>
  http.post(peoplePath(partnerId), person, once);

export const changePerson = ({ id, ...changes }) => http.patch(`${PATHS.users}/${id}`, changes);

export const hasPackagesOnSale = async () =>
  (await http.get(PATHS.packages, { params: { limit: 1 } })).items.length > 0;
