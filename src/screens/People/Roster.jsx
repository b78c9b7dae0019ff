import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useTranslation } from "react-i18next";
import UserPlus from "lucide-react-native/icons/user-plus";
import Avatar from "@components/Avatar";
import MenuRow from "@components/MenuRow";
import PillButton from "@components/PillButton";
import QueryView from "@components/QueryView";
import Skeleton from "@components/Skeleton";
import StatusChip from "@components/StatusChip";
import { usePeople } from "@hooks/useSetup";
import useViewer from "@hooks/useViewer";
import InviteSheet from "./InviteSheet";
import PersonSheet from "./PersonSheet";

/** A partner's users or, with no `partnerId`, the operator's staff, to invite and to change. */
const Roster = ({ partnerId, inviteTitle }) => {
  const { t } = useTranslation();
  const viewer = useViewer();
  const people = usePeople(partnerId);
  const [sheet, setSheet] = useState(null);
  const [chosen, setChosen] = useState(null);
  const close = () => setSheet(null);

  const choose = (person) => {
    setChosen(person);
    setSheet("person");
  };

  const markOf = ({ id, active, role }) => {
    if (!active) return <StatusChip kind="bad" title={t("account.people.inactive")} />;
    if (id === viewer.id) return <StatusChip title={t("account.people.you")} />;
    return role === "admin" && <StatusChip title={t("common.role.admin")} />;
  };

  const rowOf = (person) => (
    <MenuRow
      key={person.id}
      leading={<Avatar name={person.name} size={36} fill="paper" />}
      title={person.name}
      detail={person.email}
      trailing={<View>{markOf(person)}</View>}
      onPress={person.id === viewer.id ? undefined : () => choose(person)}
    />
  );

  return (
    <View style={styles.roster}>
      <QueryView query={people} skeleton={<Skeleton rows={3} height={56} />}>
        {() => people.items.map(rowOf)}
      </QueryView>
      {people.hasNextPage && (
        <PillButton
          kind="quiet"
          title={t("common.loadMore")}
          busy={people.isFetchingNextPage}
          needsServer
          onPress={() => people.fetchNextPage()}
        />
      )}
      <PillButton
        kind="second"
        icon={UserPlus}
        title={inviteTitle}
        needsServer
        onPress={() => setSheet("invite")}
        style={styles.invite}
      />
      <InviteSheet
        visible={sheet === "invite"}
        title={inviteTitle}
        partnerId={partnerId}
        onClose={close}
      />
      {chosen && <PersonSheet visible={sheet === "person"} person={chosen} onClose={close} />}
    </View>
  );
};

export default Roster;

const styles = StyleSheet.create({
  roster: { gap: 8 },
  invite: { marginTop: 8 },
});
