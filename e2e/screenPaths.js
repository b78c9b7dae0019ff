// How to reach each screen from the tabs of the demo: the taps, then words that it shows when loaded.
const tab = (name) => (page) => page.openTab(name);
const pane = (name) => (page) => page.tapOn(new RegExp(`^${name}`), "tab");
const tap = (name) => (page) => page.find("button", name).first().click();

const PACKAGES = [tap(/^Browse packages/)];
const PACKAGE = [...PACKAGES, tap(/^Hanoi and Ha Long Bay/)];
const PROPOSAL = [tab("Requests"), tap(/^Thornbury alumni/)];
const BOOKING = [tab("Bookings"), tap(/Marlow Choral Society/)];
const MANIFEST = [...BOOKING, pane("Manifest")];
const DRAFT = [tap(/Kestrel Top Sellers/)];
const setUp = (row) => [tab("Set-up"), tap(new RegExp(`^${row}`))];
const HOTELS = [...setUp("Places and rates"), tap(/^Hotels/)];

export const SCREEN_PATHS = {
  gold: {
    home: ["Requests in progress"],
    packages: [...PACKAGES, /^Sapa/],
    package: [...PACKAGE, "Gold discount 6%"],
    "package-booking": [...PACKAGE, tap("Book"), "Lead name"],
    requests: [tab("Requests"), "Wye Valley Singers"],
    "request-form": [tap(/^New request/), "Extract"],
    request: [tab("Requests"), tap(/^Wye Valley Singers/), "The brief"],
    proposal: [...PROPOSAL, "Net per paying guest"],
    "proposal-pricing": [...PROPOSAL, pane("Pricing"), "Land program"],
    "proposal-costing": [...PROPOSAL, pane("Costing"), "By service"],
    "proposal-terms": [...PROPOSAL, pane("Terms"), "Booking terms"],
    "proposal-revised": [tab("Requests"), tap(/^Copper Pan/), /^What changed/],
    "change-request": [...PROPOSAL, tap("Ask for changes"), "What should change?"],
    "client-copy": [...PROPOSAL, tap("Preview, set markup"), "What your client sees"],
    "ask-ai": [tab("Ask AI"), "AI"],
    bookings: [tab("Bookings"), "Upcoming"],
    booking: [...BOOKING, "Payments"],
    manifest: [...MANIFEST, /^Passport/],
    traveller: [...MANIFEST, tap("Add traveller"), "Full name"],
    "manifest-import": [...MANIFEST, tap("Import file"), /^Use the list/],
    documents: [...BOOKING, pane("Documents"), "Download"],
    "booking-chat": [...BOOKING, pane("Chat"), "Manager"],
    "booking-live": [tab("Bookings"), pane("Live"), tap(/Wexcombe/), pane("Ops"), /^All 18/],
    me: [tab("Me"), "Booking value"],
    colleagues: [tab("Me"), tap(/^Colleagues/), "Tom Ashby"],
    brand: [tab("Me"), tap(/^Logo and markup/), "Default markup"],
    alerts: [tab("Me"), tap(/^Notifications/), "When a proposal is ready"],
  },
  ops: {
    queue: [/Kestrel Top Sellers/],
    draft: [...DRAFT, "The plan"],
    "draft-days": [...DRAFT, pane("Days"), /^Arrive in/],
    "draft-price": [...DRAFT, pane("Price"), "Add a line"],
    "draft-history": [...DRAFT, pane("History"), "Request sent"],
    bookings: [tab("Bookings"), /Marlow Choral Society/],
    booking: [...BOOKING, "Payments"],
    "booking-live": [...BOOKING, pane("Ops"), "Post live note"],
    inbox: [tab("Inbox"), /Marlow Choral Society/],
    thread: [tab("Inbox"), tap(/Marlow Choral Society/), "You"],
    "set-up": [tab("Set-up"), "What you sell"],
    packages: [...setUp("Packages"), "Hanoi and Ha Long Bay"],
    package: [...setUp("Packages"), tap(/^Hanoi and Ha Long Bay/), "Price per pax"],
    "rate-tables": [...setUp("Places and rates"), "Rate card"],
    "rate-rows": [...HOTELS, /^sample, per room/],
    "rate-form": [...HOTELS, tap(/sample, per room/), "Partner rate"],
    "rate-import": [...HOTELS, tap(/^Import/), "File"],
    requests: [...setUp("All requests"), /Wye Valley Singers/],
    partners: [...setUp("Partners"), "Larkfield Group Travel"],
    partner: [...setUp("Partners"), tap(/Larkfield/), "Tom Ashby"],
    "new-partner": [...setUp("Partners"), tap("Add a partner"), "First admin"],
    "access-requests": [...setUp("Access requests"), "Waiting"],
    company: [...setUp("Company and terms"), "Company name"],
    staff: [...setUp("Staff"), "Quang Phạm"],
    me: [tab("Me"), "Sign out"],
  },
};
