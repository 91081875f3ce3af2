import AxiosMockAdapter from "axios-mock-adapter";
import { apiClient } from "@/api/client";

export const API_URL = "https://epingle.example.com";

/** Replies to the app's requests. A request with no handler gets a 404. */
export const apiMock = new AxiosMockAdapter(apiClient);
