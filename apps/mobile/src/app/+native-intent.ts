import { resolveIncomingLink } from "@/shell/incomingLinks";

export function redirectSystemPath({ path }: { path: string }): string {
  return resolveIncomingLink(path);
}
