export { NewBrandScreen as default } from "@/editor/brands/BrandFormScreens";
