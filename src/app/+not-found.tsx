export { LeaveScreen as default } from "@/entries/leave-screen";
