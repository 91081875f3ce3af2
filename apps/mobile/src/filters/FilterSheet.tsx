import { useForm, useStore } from "@tanstack/react-form";
import { type ReactElement, useMemo } from "react";
import { View } from "react-native";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Sheet } from "@/components/Sheet";
import { useAnnouncement } from "@/components/useAnnouncement";
import { useI18n } from "@/i18n/useI18n";
import { layout } from "@/theme/layout";
import { DateRangeField } from "./DateRangeField";
import { isPriceInputValid, toFilters, toFormValues } from "./filterForm";
import { buildFilterOptions } from "./filterOptions";
import { clearFilters, useFilterStore } from "./filterStore";
import { EMPTY_FILTERS } from "./filters";
import { MultiSelectField } from "./MultiSelectField";
import { PriceField } from "./PriceField";
import { useListings } from "./useListings";

export function FilterSheet({ onClose }: { onClose: () => void }): ReactElement {
  const translator = useI18n();
  const { t } = translator;
  const appliedFilters = useFilterStore();
  const form = useForm({
    defaultValues: toFormValues(appliedFilters),
    onSubmit: ({ value }) => {
      useFilterStore.setState(toFilters(value));
      onClose();
    },
  });
  const values = useStore(form.store, (state) => state.values);
  const { listings, allEvents } = useListings(useMemo(() => toFilters(values), [values]));
  const options = useMemo(
    () => buildFilterOptions(allEvents, appliedFilters, translator),
    [allEvents, appliedFilters, translator],
  );
  const resultCount = t("discover.eventCount", { count: listings.length });
  useAnnouncement(resultCount);

  function clearForm(): void {
    clearFilters();
    form.reset(toFormValues(EMPTY_FILTERS));
  }

  function renderMultiSelect(name: keyof typeof options): ReactElement {
    return (
      <form.Field name={name}>
        {(field) => (
          <MultiSelectField<string>
            title={t(`filters.${name}`)}
            options={options[name]}
            values={field.state.value}
            onChange={field.handleChange}
          />
        )}
      </form.Field>
    );
  }

  return (
    <Sheet
      label={t("filters.title")}
      onClose={onClose}
      footer={
        <Button
          variant="primary"
          label={`${t("filters.apply")} · ${resultCount}`}
          onPress={form.handleSubmit}
        />
      }
    >
      <View style={layout.row}>
        <AppText variant="title" style={layout.fill}>
          {t("filters.title")}
        </AppText>
        <Button variant="link" label={t("filters.clear")} onPress={clearForm} />
      </View>
      {renderMultiSelect("types")}
      <form.Field name="dateRange">
        {(field) => <DateRangeField value={field.state.value} onChange={field.handleChange} />}
      </form.Field>
      {renderMultiSelect("entries")}
      <form.Field
        name="price"
        validators={{
          onSubmit: ({ value }) =>
            isPriceInputValid(value) ? undefined : t("filters.invalidPrice"),
        }}
      >
        {(field) => (
          <PriceField
            value={field.state.value}
            error={field.state.meta.errors[0]}
            onChange={field.handleChange}
          />
        )}
      </form.Field>
      {renderMultiSelect("categories")}
      {renderMultiSelect("perks")}
    </Sheet>
  );
}
