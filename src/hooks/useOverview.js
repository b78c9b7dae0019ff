import { useQuery } from "@tanstack/react-query";
import KEYS from "@api/queryKeys";
import { fetchHome, fetchStanding } from "@api/services/accounts";

export const useHome = () => useQuery({ queryKey: [KEYS.overview, "home"], queryFn: fetchHome });

export const useStanding = () =>
  useQuery({ queryKey: [KEYS.overview, "standing"], queryFn: fetchStanding });
