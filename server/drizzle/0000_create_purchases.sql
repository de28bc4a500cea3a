CREATE TABLE "purchases" (
	"platform" text NOT NULL,
	"environment" text NOT NULL,
	"transaction_id" text NOT NULL,
	"product_id" text NOT NULL,
	"first_verified_at" timestamp with time zone DEFAULT now() NOT NULL,
	"last_verified_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "purchases_platform_environment_transaction_id_pk" PRIMARY KEY("platform","environment","transaction_id")
);
