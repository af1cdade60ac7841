import { type ComponentType, type ReactNode, use } from "react";
import { FeaturesContext, type SlotProps } from "./feature";

/** Renders what each feature contributes to the slot `name`, in feature order. */
export function Slot<Name extends keyof SlotProps>({
  name,
  ...props
}: { name: Name } & SlotProps[Name]): ReactNode {
  return use(FeaturesContext).map((feature, index) => {
    const Content = feature.slots?.[name] as ComponentType<object> | undefined;
    return Content && <Content key={index} {...props} />;
  });
}
