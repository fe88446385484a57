import { statusTones } from "@pos/core/inquiries/news";
import type { InquiryStatus } from "@pos/core/inquiries/states";
import {
	Bell,
	BellRing,
	CircleCheck,
	CircleX,
	Clock,
	type LucideIcon,
	MessageCircle,
	PackageCheck,
	TimerOff,
} from "lucide-react";
import type { ReactNode } from "react";
import { toneStyle } from "../../components/ui/Badge";

const icons: Record<InquiryStatus, LucideIcon> = {
	open: Clock,
	waiting: Bell,
	held: PackageCheck,
	answered: MessageCircle,
	arrived: BellRing,
	sold: CircleCheck,
	lapsed: TimerOff,
	cancelled: CircleX,
};

export function StatusIcon({ status }: { status: InquiryStatus }): ReactNode {
	const Icon = icons[status];
	return <Icon className="size-12 shrink-0 rounded-dialog p-3" style={toneStyle(statusTones[status])} />;
}
