/** Shows the signed-in user's notifications, and opens the screen of one that is tapped. */
export default function useAlerts() {}
