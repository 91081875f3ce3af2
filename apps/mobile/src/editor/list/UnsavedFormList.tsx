import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { RowGroup } from "@/components/RowGroup";
import { Section } from "@/components/Section";
import { SpringPressable } from "@/components/SpringPressable";
import { useI18n } from "@/i18n/useI18n";
import { layout } from "@/theme/layout";
import { colors, spacing } from "@/theme/tokens";
import { DiscardButton } from "../form/DiscardButton";
import { deleteUnsavedForm, useUnsavedFormStore } from "../form/unsavedForms";

/** Links to the unsaved forms whose route starts with `pathPrefix`. */
export function UnsavedFormList({ pathPrefix }: { pathPrefix: string }): ReactElement | null {
  const { t } = useI18n();
  const formsByPath = useUnsavedFormStore((state) => state.formsByPath);
  const links = Object.entries(formsByPath)
    .filter(([path]) => path.startsWith(pathPrefix))
    .map(([path, { title }]) => ({ path, title: title.trim() || t("editor.unsaved.untitled") }));
  if (links.length === 0) return null;
  return (
    <View style={styles.list}>
      <Section title={t("editor.unsaved.title")}>
        <RowGroup>
          {links.map(({ path, title }) => (
            <View key={path} style={layout.row}>
              <SpringPressable
                role="link"
                aria-label={t("editor.unsaved.resumeNamed", { title })}
                onPress={() => router.navigate(path)}
                style={styles.link}
              >
                <Icon name="create-outline" size={18} color={colors.warning} />
                <AppText variant="bodyStrong" numberOfLines={1} style={layout.fill}>
                  {title}
                </AppText>
              </SpringPressable>
              <DiscardButton
                aria-label={t("editor.unsaved.discardNamed", { title })}
                onDiscard={() => deleteUnsavedForm(path)}
              />
            </View>
          ))}
        </RowGroup>
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  link: { ...layout.row, flex: 1, minHeight: 48 },
});
