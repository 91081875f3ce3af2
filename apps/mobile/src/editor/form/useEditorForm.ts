import {
  type AnyFormApi,
  evaluate as isDeepEqual,
  type ReactFormExtendedApi,
  useForm,
} from "@tanstack/react-form";
import { useMutation } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { Keyboard } from "react-native";
import { useIsOffline } from "@/api/connectivity";
import { getErrorBody } from "@/api/errors";
import { type FieldErrors, parseServerFieldErrors } from "./fields";
import { invalidateEditorLists, type RecordVersion, reloadRecord } from "./records";
import { deleteUnsavedForm, getUnsavedForm, storeUnsavedForm } from "./unsavedForms";
import { useIsUploadingImage } from "./useImageUpload";

export type SubmitAction = "save" | "publish";

export type FormApi<Values> = ReactFormExtendedApi<
  Values,
  undefined,
  undefined,
  undefined,
  undefined,
  undefined,
  undefined,
  undefined,
  undefined,
  undefined,
  undefined,
  SubmitAction
>;

export type Submission<Values> = {
  values: Values;
  action: SubmitAction;
  version: RecordVersion;
  /** Sets the version for the next attempt, in case this one fails partway. */
  setVersion: (version: RecordVersion) => void;
};

type Options<Values> = {
  /** The route that reopens the form, and the key of its unsaved values. */
  path: string;
  initialValues: Values;
  /** The stored record, when the form edits one. */
  record?: RecordVersion;
  getTitle: (values: Values) => string;
  validateValues: (values: Values, action: SubmitAction) => FieldErrors;
  sendValues: (submission: Submission<Values>) => Promise<void>;
  /** Not called if the form was closed while its request was in flight. */
  onSuccess: (recordId: string) => void;
};

export type EditorForm<Values> = {
  api: FormApi<Values>;
  isRestored: boolean;
  isSubmitDisabled: boolean;
  pendingAction: SubmitAction | undefined;
  requestError: unknown;
  clearRequestError: () => void;
  /** Shows each error beside its field, and returns true when there is none. */
  validateFields: () => boolean;
  submitValues: (action?: SubmitAction) => void;
  /** Repeats the submission that met an edit conflict, replacing the newer version. */
  overwriteRecord: () => void;
  discardChanges: () => void;
};

function setFieldErrors(api: AnyFormApi, fields: FieldErrors): void {
  api.setErrorMap({ onSubmit: { fields } });
}

function createVersion(record: RecordVersion | undefined): RecordVersion {
  return { id: record?.id ?? randomUUID(), updatedAt: record?.updatedAt ?? null };
}

/** A form whose values stay on the device until the server confirms them or they are discarded. */
export function useEditorForm<Values>(options: Options<Values>): EditorForm<Values> {
  const { path, initialValues, record } = options;
  const [restoredForm, setRestoredForm] = useState(() => getUnsavedForm<Values>(path));
  const versionRef = useRef(createVersion(restoredForm?.version ?? record));
  const isOffline = useIsOffline();
  const isUploadingImage = useIsUploadingImage();

  const api: FormApi<Values> = useForm({
    defaultValues: restoredForm?.values ?? initialValues,
    onSubmitMeta: "save" as SubmitAction,
    onSubmit: ({ value: values, meta: action }) => {
      if (!validateFields(action)) return;
      persistForm();
      const version = versionRef.current;
      request.mutate(
        { values, action, version, setVersion },
        { onSuccess: () => options.onSuccess(version.id) },
      );
    },
  });

  const request = useMutation({
    mutationFn: options.sendValues,
    onSuccess: () => deleteUnsavedForm(path),
    onError: (error) =>
      setFieldErrors(api, parseServerFieldErrors(getErrorBody(error).fieldErrors ?? {})),
    onSettled: invalidateEditorLists,
  });

  const handleValuesChange = useEffectEvent(() => {
    if (request.isError) request.reset();
    if (isDeepEqual(api.state.values, initialValues)) deleteUnsavedForm(path);
    else persistForm();
  });

  // The `listeners` option would keep calling the first render's closure.
  useEffect(() => {
    let previousValues = api.state.values;
    const subscription = api.store.subscribe(({ values }) => {
      if (values === previousValues) return;
      previousValues = values;
      handleValuesChange();
    });
    return () => subscription.unsubscribe();
  }, [api]);

  function persistForm(): void {
    const { values } = api.state;
    storeUnsavedForm(path, {
      title: options.getTitle(values),
      values,
      version: versionRef.current,
    });
  }

  function setVersion(version: RecordVersion): void {
    versionRef.current = createVersion(version);
    persistForm();
  }

  function validateFields(action: SubmitAction = "save"): boolean {
    const errors = options.validateValues(api.state.values, action);
    setFieldErrors(api, errors);
    return Object.keys(errors).length === 0;
  }

  function submitValues(action: SubmitAction = "save"): void {
    Keyboard.dismiss();
    request.reset();
    // An error of the previous attempt, such as a missing poster, must not block saving a draft.
    setFieldErrors(api, {});
    void api.handleSubmit(action);
  }

  function overwriteRecord(): void {
    versionRef.current = { id: versionRef.current.id, updatedAt: null };
    submitValues(request.variables?.action);
  }

  function discardChanges(): void {
    deleteUnsavedForm(path);
    setRestoredForm(undefined);
    versionRef.current = createVersion(record);
    request.reset();
    api.reset(initialValues);
    if (record) reloadRecord(record.id);
  }

  return {
    api,
    isRestored: restoredForm !== undefined,
    isSubmitDisabled: isOffline || isUploadingImage || request.isPending,
    pendingAction: request.isPending ? request.variables.action : undefined,
    requestError: request.error,
    clearRequestError: request.reset,
    validateFields,
    submitValues,
    overwriteRecord,
    discardChanges,
  };
}
