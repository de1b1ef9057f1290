CREATE TABLE `line_offers` (
	`id` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`route_id` text NOT NULL,
	`status` text NOT NULL,
	`created_at` text NOT NULL,
	`line` text NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`route_id`) REFERENCES `routes`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `line_offers_user` ON `line_offers` (`user_id`,`status`);--> statement-breakpoint
CREATE INDEX `line_offers_waiting` ON `line_offers` (`status`,`created_at`,`id`);