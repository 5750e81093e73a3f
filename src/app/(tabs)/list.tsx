export { ListScreen as default } from "@/list/list-screen";
