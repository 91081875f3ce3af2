export { BrandListScreen as default } from "@/editor/brands/BrandListScreen";
