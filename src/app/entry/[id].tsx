export { DetailScreen as default } from "@/detail/detail-screen";
