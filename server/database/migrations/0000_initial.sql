CREATE TABLE "daily_rates" (
	"code" text NOT NULL,
	"date" date NOT NULL,
	"rate" double precision NOT NULL,
	CONSTRAINT "daily_rates_code_date_pk" PRIMARY KEY("code","date")
);
--> statement-breakpoint
CREATE TABLE "history_coverage" (
	"base" text PRIMARY KEY NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL
);
--> statement-breakpoint
CREATE TABLE "latest_rates" (
	"code" text NOT NULL,
	"date" date NOT NULL,
	"rate" double precision NOT NULL,
	"fetched_at" timestamp with time zone NOT NULL,
	CONSTRAINT "latest_rates_code_pk" PRIMARY KEY("code")
);
--> statement-breakpoint
CREATE TABLE "scan_usage" (
	"date" date NOT NULL,
	"installation_id" text NOT NULL,
	"scan_count" integer NOT NULL,
	CONSTRAINT "scan_usage_date_installation_id_pk" PRIMARY KEY("date","installation_id")
);
