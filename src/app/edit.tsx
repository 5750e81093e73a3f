export { EditScreen as default } from "@/edit/edit-screen";
