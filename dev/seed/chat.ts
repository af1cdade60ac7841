import { chatRoutes } from "@kithline/domain/chat/routes";
import { createId } from "@kithline/domain/ids";
import { profileRoutes } from "@kithline/domain/profile/routes";
import { safetyRoutes } from "@kithline/domain/safety/routes";
import type { ServerContext } from "@kithline/server/context";
import { signInWithVerifiedEmail } from "@kithline/server/features/accounts/sign-in";
import sharp from "sharp";
import { type ApiMember, createApiClient } from "../api-member";
import { sendImage, sendText } from "../chat-messages";
import type { SeedMembers, SeedStep } from "./seed-step";

const CHART_VALUES = [120, 180, 170, 260, 330, 440];

export function drawChart(): Promise<Buffer> {
  const bars = CHART_VALUES.map(
    (value, index) =>
      `<rect x="${90 + index * 108}" y="${520 - value}" width="80" height="${value}" rx="10" fill="#0B7468"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600">
    <rect width="800" height="600" fill="#DDF5F0"/>${bars.join("")}</svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

export async function seedConversations({
  ana,
  ivy,
  omar,
  tomas,
}: Pick<SeedMembers, "ana" | "ivy" | "omar" | "tomas">): Promise<void> {
  await sendText(ana, tomas, "Congratulations on the launch, Tomas!");

  await sendText(ivy, ana, "Could you send over the deck you mentioned?");
  await sendText(ana, ivy, "Of course: https://fieldnote.example/pilot");
  await sendImage(ana, ivy, await drawChart());
  const { conversationId } = await sendText(ivy, ana, "That last month is impressive. Thank you!");
  for (const reader of [ana, ivy]) await reader.api.call(chatRoutes.markRead, { conversationId });

  await sendText(omar, ana, "Good to meet you at the mixer.");
  await sendText(omar, ana, "Are you free for coffee on Tuesday?");
}

/** The spammer is no test account, so the block gets in the way of no other seed step. */
async function seedBlock(blocker: ApiMember, context: ServerContext): Promise<void> {
  const name = "Leadflood Deals";
  const { token, user } = await signInWithVerifiedEmail(context, "deals@leadflood.example");
  const api = createApiClient(context.config.PUBLIC_URL, token);
  await api.call(profileRoutes.updateProfile, { name, discoverable: false });

  const message = await sendText({ id: user.id, api }, blocker, "Buy 10,000 verified leads today!");
  await blocker.api.call(chatRoutes.markRead, { conversationId: message.conversationId });
  await blocker.api.call(safetyRoutes.createReport, {
    id: createId(),
    targetType: "message",
    targetId: message.id,
    reason: "spam",
  });
  await blocker.api.call(safetyRoutes.blockMember, { memberId: user.id, name });
}

export const seedChat: SeedStep = async (members, context) => {
  await seedBlock(members.ana, context);
  await seedConversations(members);
  await members.ana.api.call(chatRoutes.setUnreadEmail, { isEnabled: true });
};
