export { DialScreen as default } from "@/dial/dial-screen";
