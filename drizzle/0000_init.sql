CREATE TABLE `device_values` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `folders` (
	`id` text PRIMARY KEY NOT NULL,
	`rev` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`parent_id` text,
	`name` text NOT NULL,
	`sort_index` integer NOT NULL,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `folders_deleted` ON `folders` (`deleted_at`) WHERE "folders"."deleted_at" is not null;--> statement-breakpoint
CREATE TABLE `session_items` (
	`id` text NOT NULL,
	`session_id` text NOT NULL,
	`order` integer NOT NULL,
	`task_id` text NOT NULL,
	PRIMARY KEY(`session_id`, `order`)
);
--> statement-breakpoint
CREATE INDEX `items_of_task` ON `session_items` (`task_id`);--> statement-breakpoint
CREATE TABLE `sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`rev` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`name` text NOT NULL,
	`gap_sec` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `steps` (
	`id` text NOT NULL,
	`task_id` text NOT NULL,
	`order` integer NOT NULL,
	`word` text NOT NULL,
	`duration_sec` integer NOT NULL,
	`repeats` integer NOT NULL,
	`wait_for_tap` integer NOT NULL,
	PRIMARY KEY(`task_id`, `order`)
);
--> statement-breakpoint
CREATE TABLE `tasks` (
	`id` text PRIMARY KEY NOT NULL,
	`rev` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`folder_id` text,
	`sort_index` integer NOT NULL,
	`source_module` text,
	`title` text NOT NULL,
	`kind` text NOT NULL,
	`repeats` integer NOT NULL,
	`loop_mode` text NOT NULL,
	`loop_count` integer NOT NULL,
	`rest_sec` integer NOT NULL,
	`chime_on_step` integer NOT NULL,
	`notes` text NOT NULL,
	`cues` text NOT NULL,
	`step_count` integer NOT NULL,
	`total_sec` integer,
	`search_text` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `tasks_in_folder` ON `tasks` (`folder_id`,`sort_index`,`id`,`total_sec`) WHERE "tasks"."deleted_at" is null;--> statement-breakpoint
CREATE INDEX `tasks_search` ON `tasks` (`search_text`) WHERE "tasks"."deleted_at" is null;--> statement-breakpoint
CREATE INDEX `tasks_deleted` ON `tasks` (`deleted_at`) WHERE "tasks"."deleted_at" is not null;--> statement-breakpoint
CREATE TABLE `outbox` (
	`seq` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`kind` text NOT NULL,
	`record_id` text NOT NULL,
	`base_rev` text,
	`sent` text,
	`rejection` text
);
--> statement-breakpoint
CREATE INDEX `outbox_record` ON `outbox` (`record_id`);--> statement-breakpoint
CREATE INDEX `outbox_rejected` ON `outbox` (`seq`) WHERE "outbox"."rejection" is not null;