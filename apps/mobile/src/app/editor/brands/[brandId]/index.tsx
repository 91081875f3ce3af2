import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { EditBrandScreen } from "@/editor/brands/BrandFormScreens";

export default function EditBrandRoute(): ReactElement {
  const { brandId } = useLocalSearchParams<{ brandId: string }>();
  return <EditBrandScreen key={brandId} brandId={brandId} />;
}
