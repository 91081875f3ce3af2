import { type DeepKeys, type DeepKeysOfType, type DeepValue, useField } from "@tanstack/react-form";
import {
  type ComponentProps,
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useEffect,
  useRef,
} from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { TextField } from "@/components/TextField";
import { useI18n } from "@/i18n/useI18n";
import { spacing } from "@/theme/tokens";
import type { FieldName } from "./fields";
import type { EditorForm } from "./useEditorForm";

/** Scrolls a view to the top of the enclosing form screen. A form in a sheet has no provider. */
export const ScrollToViewContext = createContext<((view: View | null) => void) | null>(null);

export type FieldProps<Value> = {
  label: string;
  value: Value;
  error: string | undefined;
  onChange: (value: Value) => void;
};

type Props<Values, Name> = {
  form: EditorForm<Values>;
  name: Name;
  style?: StyleProp<ViewStyle>;
  children: (field: FieldProps<DeepValue<Values, Name>>, scrollIntoView: () => void) => ReactNode;
};

/** Connects a control to one of the form's values, and scrolls to it when it gets an error. */
export function FormField<Values, Name extends DeepKeys<Values> & FieldName>({
  form,
  name,
  style,
  children,
}: Props<Values, Name>): ReactElement {
  const { t } = useI18n();
  const field = useField({ form: form.api, name });
  const viewRef = useRef<View>(null);
  const scrollToView = use(ScrollToViewContext);
  const errorMap: { onSubmit?: string } = field.state.meta.errorMap;

  // Each submission replaces `errorMap`, so an unchanged error scrolls into view again.
  useEffect(() => {
    if (errorMap.onSubmit) scrollToView?.(viewRef.current);
  }, [errorMap, scrollToView]);

  const fieldProps = {
    label: t(`editor.fields.${name as FieldName}`),
    value: field.state.value,
    error: errorMap.onSubmit,
    onChange: field.handleChange,
  };
  return (
    <View ref={viewRef} collapsable={false} style={[styles.field, style]}>
      {children(fieldProps, () => scrollToView?.(viewRef.current))}
    </View>
  );
}

type TextProps<Values> = Omit<ComponentProps<typeof TextField>, "label"> & {
  form: EditorForm<Values>;
  name: DeepKeys<Values> & DeepKeysOfType<Values, string> & FieldName;
  style?: StyleProp<ViewStyle>;
};

export function FormTextField<Values>({
  form,
  name,
  style,
  ...inputProps
}: TextProps<Values>): ReactElement {
  return (
    <FormField form={form} name={name} style={style}>
      {(field) => {
        // TypeScript cannot derive the value's type from `DeepKeysOfType` while `Values` is generic.
        const { onChange, ...textProps } = field as unknown as FieldProps<string>;
        return <TextField {...textProps} {...inputProps} onChangeText={onChange} />;
      }}
    </FormField>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.sm } });
