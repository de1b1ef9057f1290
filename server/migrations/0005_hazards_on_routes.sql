ALTER TABLE `routes` ADD `hazards` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `routes` ADD `editions` text;