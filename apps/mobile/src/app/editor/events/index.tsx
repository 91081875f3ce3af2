export { EventListScreen as default } from "@/editor/events/EventListScreen";
