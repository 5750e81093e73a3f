// The database starts opening first, and loads while the router and screens are evaluated.
import "@/shell/launch";
import "expo-router/entry";
