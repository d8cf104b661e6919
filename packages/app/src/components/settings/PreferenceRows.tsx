import { ListGroup, ListRow, OptionSheet } from "@neerbhoomi/ui";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useUpdateUser } from "../../hooks/session/useUpdateUser";
import { useUser } from "../../hooks/session/useUser";
import { LanguageChooser } from "../account/LanguageChooser";
import { AreaUnitSheet } from "./AreaUnitSheet";
import { ThemePicture } from "./ThemePicture";

const THEME_PREFERENCES = ["system", "light", "dark"] as const;

export function PreferenceRows() {
  const { t } = useTranslation(["settings", "account"]);
  const user = useUser();
  const updateUser = useUpdateUser();
  const [openSheet, setOpenSheet] = useState<"theme" | "areaUnit" | null>(null);

  return (
    <>
      <ListGroup>
        {/* Not in a sheet: after a wrong choice, the farmer cannot read the row that opens it. */}
        <View>
          <ListRow icon="language" tone="primary" title={t("account:profile.language")} />
          <View style={styles.languages}>
            <LanguageChooser
              value={user.language}
              onChange={(language) => updateUser({ language })}
            />
          </View>
        </View>
        <ListRow
          icon="contrast"
          tone="primary"
          title={t("theme.title")}
          value={t(`theme.${user.theme}.name`)}
          onPress={() => setOpenSheet("theme")}
        />
        <ListRow
          icon="resize"
          tone="primary"
          title={t("areaUnit")}
          value={t(`account:areaUnit.${user.areaUnit}`)}
          onPress={() => setOpenSheet("areaUnit")}
        />
      </ListGroup>
      <OptionSheet
        isOpen={openSheet === "theme"}
        onClose={() => setOpenSheet(null)}
        title={t("theme.title")}
        options={THEME_PREFERENCES.map((value) => ({
          value,
          label: t(`theme.${value}.name`),
          description: t(`theme.${value}.description`),
          leading: <ThemePicture preference={value} />,
        }))}
        value={user.theme}
        onSelect={(theme) => updateUser({ theme })}
      />
      <AreaUnitSheet isOpen={openSheet === "areaUnit"} onClose={() => setOpenSheet(null)} />
    </>
  );
}

const styles = StyleSheet.create({
  languages: { paddingHorizontal: 16, paddingBottom: 12 },
});
