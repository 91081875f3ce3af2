import { useIsMutating, useMutation } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";
import { apiClient, type Schemas } from "@/api/client";
import { type PickedImage, useServices } from "@/services/services";

// The largest accepted image, 15 MB, takes 4 minutes at 500 kbit/s.
const UPLOAD_TIMEOUT_MS = 240_000;
const UPLOAD_MUTATION_KEY = ["imageUpload"];

type ImageUpload = {
  /** The local file, while it is uploading. */
  previewUri: string | undefined;
  progressPercent: number;
  error: unknown;
  pickImage: () => void;
  retryUpload: () => void;
  cancelUpload: () => void;
};

export function useIsUploadingImage(): boolean {
  return useIsMutating({ mutationKey: UPLOAD_MUTATION_KEY }) > 0;
}

/** Uploads an image from the photo library. Unmounting cancels the upload. */
export function useImageUpload(onUpload: (imageUrl: string) => void): ImageUpload {
  const { imagePicker } = useServices();
  const [progressPercent, setProgressPercent] = useState(0);
  const abortControllerRef = useRef<AbortController>(null);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  const selection = useMutation({ mutationFn: () => imagePicker.pickImage() });
  const upload = useMutation({
    mutationKey: UPLOAD_MUTATION_KEY,
    mutationFn: (image: PickedImage) => {
      const body = new FormData();
      body.append("file", image.formPart);
      abortControllerRef.current = new AbortController();
      return apiClient.postForm<Schemas["ImageResponse"]>("/editor/images", body, {
        timeout: UPLOAD_TIMEOUT_MS,
        signal: abortControllerRef.current.signal,
        onUploadProgress: ({ progress = 0 }) => setProgressPercent(Math.round(progress * 100)),
      });
    },
  });

  function uploadImage(image: PickedImage | null | undefined): void {
    if (!image) return;
    setProgressPercent(0);
    upload.mutate(image, { onSuccess: ({ data }) => onUpload(data.url) });
  }

  return {
    previewUri: upload.isPending ? upload.variables.previewUri : undefined,
    progressPercent,
    error: selection.error ?? upload.error,
    pickImage: () => selection.mutate(undefined, { onSuccess: uploadImage }),
    retryUpload: () => uploadImage(upload.variables),
    cancelUpload: () => {
      upload.reset();
      abortControllerRef.current?.abort();
    },
  };
}
