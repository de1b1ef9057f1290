CREATE TABLE `own_climbs` (
	`id` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`own_route_id` text NOT NULL,
	`date` text NOT NULL,
	`date_precision` text NOT NULL,
	`note` text,
	`rating` integer,
	`times` text,
	`partners` text NOT NULL,
	`imported` integer NOT NULL,
	`import_id` text,
	`created_at` text NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`own_route_id`) REFERENCES `own_routes`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `own_climbs_user` ON `own_climbs` (`user_id`,`own_route_id`,`id`);--> statement-breakpoint
CREATE INDEX `own_climbs_route` ON `own_climbs` (`own_route_id`);--> statement-breakpoint
CREATE TABLE `own_routes` (
	`id` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`name` text NOT NULL,
	`place` text,
	`difficulty` integer,
	`gain_m` integer,
	`alt_max_m` integer,
	`note` text,
	`proposed` integer NOT NULL,
	`declined` integer DEFAULT false NOT NULL,
	`route_id` text,
	`import_id` text,
	`created_at` text NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`route_id`) REFERENCES `routes`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `own_routes_user` ON `own_routes` (`user_id`);--> statement-breakpoint
CREATE INDEX `own_routes_waiting` ON `own_routes` (`created_at`,`id`) WHERE proposed = 1 and declined = 0 and route_id is null;