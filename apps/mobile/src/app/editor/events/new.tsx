export { NewEventScreen as default } from "@/editor/events/EventFormScreens";
