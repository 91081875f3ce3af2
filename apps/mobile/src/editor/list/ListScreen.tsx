import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { ActionBar } from "@/components/ActionBar";
import { Button } from "@/components/Button";
import { OfflineBanner } from "@/components/OfflineBanner";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { spacing } from "@/theme/tokens";

type Props = { title: string; createLabel: string; createPath: string; children: ReactNode };

/** The frame of a list, with the button that opens an empty form. */
export function ListScreen({ title, createLabel, createPath, children }: Props): ReactElement {
  return (
    <Screen>
      <ScreenHeader title={title} />
      <OfflineBanner style={styles.banner} />
      {children}
      <ActionBar>
        <Button
          variant="primary"
          icon="add"
          label={createLabel}
          onPress={() => router.navigate(createPath)}
        />
      </ActionBar>
    </Screen>
  );
}

const styles = StyleSheet.create({ banner: { marginBottom: spacing.sm } });
