import type { Schemas } from "@neerbhoomi/api";
import {
  Icon,
  ListGroup,
  ListRow,
  Notice,
  SearchField,
  SectionTitle,
  Sheet,
  Skeleton,
  Text,
  Touchable,
} from "@neerbhoomi/ui";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useApiQuery } from "../../hooks/api/useApiQuery";
import { useDebouncedValue } from "../../hooks/useDebouncedValue";
import { useErrorMessage } from "../../hooks/useErrorMessage";
import { useIsOnline } from "../../hooks/useIsOnline";

const MIN_QUERY_LENGTH = 2;
const MAX_QUERY_LENGTH = 500;
const INCOMPLETE_PIN_CODE = /^\d{1,5}$/;
const LINK_OR_PLUS_CODE = /https?:\/\/|\b\w{4,8}\+\w{2}/;

type Place = Schemas["PlaceResponse"];

interface PlaceSearchProps {
  onSelect: (place: Place) => void;
  onLocate: () => void;
}

/** The search box on the map. It opens a sheet that also offers PIN search and the location. */
export function PlaceSearch({ onSelect, onLocate }: PlaceSearchProps) {
  const { t } = useTranslation("drawing");
  const [isOpen, setIsOpen] = useState(false);
  const [text, setText] = useState("");
  const [isPinSearch, setIsPinSearch] = useState(false);
  const [placeName, setPlaceName] = useState<string>();
  const query = useDebouncedValue(text.trim());

  function selectPlace(place: Place) {
    setIsOpen(false);
    setPlaceName(place.name);
    onSelect(place);
  }

  function locatePhone() {
    setIsOpen(false);
    setPlaceName(undefined);
    onLocate();
  }

  function toggleKeypad() {
    setText("");
    setIsPinSearch(!isPinSearch);
  }

  return (
    <>
      <Touchable
        aria-label={t("search.placeholder")}
        onPress={() => setIsOpen(true)}
        style={styles.box}
      >
        <Icon name="search" size={20} color="textSecondary" />
        <Text
          color={placeName ? "text" : "textSecondary"}
          maxFontSizeMultiplier={1.15}
          style={styles.text}
        >
          {placeName ?? t("search.placeholder")}
        </Text>
      </Touchable>
      <Sheet
        isTall
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t("find.title")}
        header={
          <SearchField
            // A focused input keeps its keypad, so a new one takes its place.
            key={String(isPinSearch)}
            autoFocus
            inputMode={isPinSearch ? "numeric" : "search"}
            maxLength={MAX_QUERY_LENGTH}
            placeholder={t(isPinSearch ? "search.pinPlaceholder" : "search.placeholder")}
            value={text}
            onChangeText={setText}
          />
        }
      >
        {query.length >= MIN_QUERY_LENGTH && !INCOMPLETE_PIN_CODE.test(query) && (
          <>
            <PlaceResults query={query} onSelect={selectPlace} />
            <SectionTitle>{t("search.otherWays")}</SectionTitle>
          </>
        )}
        <ListGroup>
          <ListRow
            icon="locate"
            tone="water"
            title={t("find.locate")}
            subtitle={t("search.locateHint")}
            onPress={locatePhone}
          />
          <ListRow
            icon={isPinSearch ? "text" : "keypad"}
            tone="water"
            title={t(isPinSearch ? "search.byName" : "search.byPin")}
            subtitle={t(isPinSearch ? "search.byNameHint" : "search.byPinHint")}
            onPress={toggleKeypad}
          />
        </ListGroup>
      </Sheet>
    </>
  );
}

function PlaceResults({ query, onSelect }: { query: string; onSelect: (place: Place) => void }) {
  const { t } = useTranslation(["drawing", "common"]);
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const { data, error, refetch } = useApiQuery(
    "GET /places",
    { query: { q: query } },
    { staleTime: "static", meta: { isPersisted: false } },
  );

  if (!data && !isOnline)
    return <Notice icon="cloud-offline-outline" message={t("search.offline")} />;
  if (!data && error) {
    const action = { label: t("common:actions.retry"), onPress: () => void refetch() };
    return <Notice tone="warning" message={getErrorMessage(error)} action={action} />;
  }
  if (!data) {
    return (
      <View accessible aria-busy aria-label={t("search.loading")}>
        <Skeleton height={200} />
      </View>
    );
  }
  if (data.items.length === 0 && LINK_OR_PLUS_CODE.test(query)) {
    return <Notice icon="link" title={t("search.linkTitle")} message={t("search.linkMessage")} />;
  }
  if (data.items.length === 0) {
    return <Notice icon="search" title={t("search.noneTitle")} message={t("search.noneMessage")} />;
  }
  return (
    <ListGroup>
      {data.items.map((place, index) => {
        const region = [place.district, place.state].filter(Boolean).join(", ");
        return (
          <ListRow
            key={index}
            icon={place.isPrecise ? "location" : "scan"}
            tone={place.isPrecise ? "primary" : "neutral"}
            title={place.name}
            subtitle={place.isPrecise ? region : t("search.approximate", { region })}
            onPress={() => onSelect(place)}
          />
        );
      })}
    </ListGroup>
  );
}

const styles = StyleSheet.create((theme) => ({
  box: {
    flex: 1,
    minHeight: theme.sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: 16,
    borderRadius: theme.radii.card,
    backgroundColor: theme.colors.surface,
  },
  text: { flex: 1 },
}));
