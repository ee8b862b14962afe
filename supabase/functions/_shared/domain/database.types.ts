// Generated from supabase/migrations by `npm run types:database`. Do not edit.

export type Json = string | number | boolean | null | { [key: string]: Json | undefined } | Json[];

export type Database = {
  public: {
    Tables: {
      decoders: {
        Row: {
          bouquet: string | null;
          checked_at: string | null;
          customer_name: string | null;
          due_before_payment: string | null;
          due_date: string | null;
          id: string;
          next_check_at: string | null;
          nickname: string | null;
          number: string;
          paid_at: string;
          provider: string;
          provider_name: string;
          reminded_for: string | null;
          reminders: boolean;
          renewal_kobo: number | null;
          status: string | null;
          user_id: string;
        };
        Insert: {
          bouquet?: string | null;
          checked_at?: string | null;
          customer_name?: string | null;
          due_before_payment?: string | null;
          due_date?: string | null;
          id?: string;
          next_check_at?: string | null;
          nickname?: string | null;
          number: string;
          paid_at?: string;
          provider: string;
          provider_name: string;
          reminded_for?: string | null;
          reminders?: boolean;
          renewal_kobo?: number | null;
          status?: string | null;
          user_id: string;
        };
        Update: {
          bouquet?: string | null;
          checked_at?: string | null;
          customer_name?: string | null;
          due_before_payment?: string | null;
          due_date?: string | null;
          id?: string;
          next_check_at?: string | null;
          nickname?: string | null;
          number?: string;
          paid_at?: string;
          provider?: string;
          provider_name?: string;
          reminded_for?: string | null;
          reminders?: boolean;
          renewal_kobo?: number | null;
          status?: string | null;
          user_id?: string;
        };
        Relationships: [
          {
            foreignKeyName: 'decoders_user_id_fkey';
            columns: ['user_id'];
            referencedRelation: 'users';
            referencedColumns: ['id'];
          },
        ];
      };
      fees: {
        Row: {
          category: Database['public']['Enums']['category'];
          fee_kobo: number;
        };
        Insert: {
          category: Database['public']['Enums']['category'];
          fee_kobo?: number;
        };
        Update: {
          category?: Database['public']['Enums']['category'];
          fee_kobo?: number;
        };
        Relationships: [];
      };
      fundings: {
        Row: {
          amount_kobo: number;
          channel: Database['public']['Enums']['funding_channel'];
          created_at: string;
          gateway_ref: string;
          held_at: string | null;
          id: string;
          settled_at: string | null;
          status: Database['public']['Enums']['funding_status'];
          user_id: string;
        };
        Insert: {
          amount_kobo: number;
          channel: Database['public']['Enums']['funding_channel'];
          created_at?: string;
          gateway_ref?: string;
          held_at?: string | null;
          id?: string;
          settled_at?: string | null;
          status?: Database['public']['Enums']['funding_status'];
          user_id: string;
        };
        Update: {
          amount_kobo?: number;
          channel?: Database['public']['Enums']['funding_channel'];
          created_at?: string;
          gateway_ref?: string;
          held_at?: string | null;
          id?: string;
          settled_at?: string | null;
          status?: Database['public']['Enums']['funding_status'];
          user_id?: string;
        };
        Relationships: [
          {
            foreignKeyName: 'fundings_user_id_fkey';
            columns: ['user_id'];
            referencedRelation: 'users';
            referencedColumns: ['id'];
          },
        ];
      };
      ledger_entries: {
        Row: {
          amount_kobo: number;
          created_at: string;
          id: number;
          kind: Database['public']['Enums']['ledger_kind'];
          ref_id: string;
          user_id: string;
        };
        Insert: {
          amount_kobo: number;
          created_at?: string;
          id?: never;
          kind: Database['public']['Enums']['ledger_kind'];
          ref_id: string;
          user_id: string;
        };
        Update: {
          amount_kobo?: number;
          created_at?: string;
          id?: never;
          kind?: Database['public']['Enums']['ledger_kind'];
          ref_id?: string;
          user_id?: string;
        };
        Relationships: [
          {
            foreignKeyName: 'ledger_entries_user_id_fkey';
            columns: ['user_id'];
            referencedRelation: 'wallets';
            referencedColumns: ['user_id'];
          },
        ];
      };
      notifications: {
        Row: {
          body: string;
          created_at: string;
          id: string;
          kind: Database['public']['Enums']['notice_kind'];
          order_id: string | null;
          read: boolean;
          subject_id: string | null;
          title: string;
          user_id: string;
        };
        Insert: {
          body: string;
          created_at?: string;
          id?: string;
          kind: Database['public']['Enums']['notice_kind'];
          order_id?: never;
          read?: boolean;
          subject_id?: string | null;
          title: string;
          user_id: string;
        };
        Update: {
          body?: string;
          created_at?: string;
          id?: string;
          kind?: Database['public']['Enums']['notice_kind'];
          order_id?: never;
          read?: boolean;
          subject_id?: string | null;
          title?: string;
          user_id?: string;
        };
        Relationships: [
          {
            foreignKeyName: 'notifications_user_id_fkey';
            columns: ['user_id'];
            referencedRelation: 'users';
            referencedColumns: ['id'];
          },
        ];
      };
      orders: {
        Row: {
          amount_kobo: number;
          category: Database['public']['Enums']['category'];
          created_at: string;
          customer_name: string | null;
          error: string | null;
          extra_tokens: Json | null;
          fee_kobo: number;
          flagged_at: string | null;
          id: string;
          idempotency_key: string;
          pin_serials: string[] | null;
          pins: string[] | null;
          product_code: string;
          product_name: string;
          provider: string;
          provider_name: string;
          quantity: number;
          recipient: string;
          reference: string;
          settled_at: string | null;
          status: Database['public']['Enums']['order_status'];
          token: string | null;
          units: string | null;
          updated_at: string;
          user_id: string;
          validity_days: number | null;
          vendor_ref: string | null;
        };
        Insert: {
          amount_kobo: number;
          category: Database['public']['Enums']['category'];
          created_at?: string;
          customer_name?: string | null;
          error?: string | null;
          extra_tokens?: Json | null;
          fee_kobo: number;
          flagged_at?: string | null;
          id?: string;
          idempotency_key: string;
          pin_serials?: string[] | null;
          pins?: string[] | null;
          product_code: string;
          product_name: string;
          provider: string;
          provider_name: string;
          quantity?: number;
          recipient: string;
          reference?: string;
          settled_at?: string | null;
          status: Database['public']['Enums']['order_status'];
          token?: string | null;
          units?: string | null;
          updated_at?: string;
          user_id: string;
          validity_days?: number | null;
          vendor_ref?: string | null;
        };
        Update: {
          amount_kobo?: number;
          category?: Database['public']['Enums']['category'];
          created_at?: string;
          customer_name?: string | null;
          error?: string | null;
          extra_tokens?: Json | null;
          fee_kobo?: number;
          flagged_at?: string | null;
          id?: string;
          idempotency_key?: string;
          pin_serials?: string[] | null;
          pins?: string[] | null;
          product_code?: string;
          product_name?: string;
          provider?: string;
          provider_name?: string;
          quantity?: number;
          recipient?: string;
          reference?: string;
          settled_at?: string | null;
          status?: Database['public']['Enums']['order_status'];
          token?: string | null;
          units?: string | null;
          updated_at?: string;
          user_id?: string;
          validity_days?: number | null;
          vendor_ref?: string | null;
        };
        Relationships: [
          {
            foreignKeyName: 'orders_user_id_fkey';
            columns: ['user_id'];
            referencedRelation: 'users';
            referencedColumns: ['id'];
          },
        ];
      };
      products: {
        Row: {
          active: boolean;
          category: Database['public']['Enums']['category'];
          code: string;
          delivers: string | null;
          id: string;
          max_quantity: number;
          name: string;
          needs_verification: boolean;
          price_kobo: number | null;
          pricing: string;
          provider: string;
          traits: NonNullable<Json>;
          validity_days: number | null;
        };
        Insert: {
          active?: boolean;
          category: Database['public']['Enums']['category'];
          code: string;
          delivers?: string | null;
          id?: string;
          max_quantity?: number;
          name: string;
          needs_verification?: boolean;
          price_kobo?: number | null;
          pricing: string;
          provider: string;
          traits?: NonNullable<Json>;
          validity_days?: number | null;
        };
        Update: {
          active?: boolean;
          category?: Database['public']['Enums']['category'];
          code?: string;
          delivers?: string | null;
          id?: string;
          max_quantity?: number;
          name?: string;
          needs_verification?: boolean;
          price_kobo?: number | null;
          pricing?: string;
          provider?: string;
          traits?: NonNullable<Json>;
          validity_days?: number | null;
        };
        Relationships: [
          {
            foreignKeyName: 'products_category_provider_fkey';
            columns: ['category', 'provider'];
            referencedRelation: 'providers';
            referencedColumns: ['category', 'code'];
          },
        ];
      };
      providers: {
        Row: {
          category: Database['public']['Enums']['category'];
          code: string;
          name: string;
          number_help: string | null;
          position: number;
        };
        Insert: {
          category: Database['public']['Enums']['category'];
          code: string;
          name: string;
          number_help?: string | null;
          position: number;
        };
        Update: {
          category?: Database['public']['Enums']['category'];
          code?: string;
          name?: string;
          number_help?: string | null;
          position?: number;
        };
        Relationships: [];
      };
      recent_numbers: {
        Row: {
          last_used_at: string;
          network: string;
          phone: string;
          user_id: string;
        };
        Insert: {
          last_used_at: string;
          network: string;
          phone: string;
          user_id: string;
        };
        Update: {
          last_used_at?: string;
          network?: string;
          phone?: string;
          user_id?: string;
        };
        Relationships: [
          {
            foreignKeyName: 'recent_numbers_user_id_fkey';
            columns: ['user_id'];
            referencedRelation: 'users';
            referencedColumns: ['id'];
          },
        ];
      };
      ticket_messages: {
        Row: {
          agent_id: string | null;
          author: Database['public']['Enums']['ticket_author'];
          body: string;
          created_at: string;
          id: string;
          ticket_id: string;
        };
        Insert: {
          agent_id?: string | null;
          author: Database['public']['Enums']['ticket_author'];
          body: string;
          created_at?: string;
          id?: string;
          ticket_id: string;
        };
        Update: {
          agent_id?: string | null;
          author?: Database['public']['Enums']['ticket_author'];
          body?: string;
          created_at?: string;
          id?: string;
          ticket_id?: string;
        };
        Relationships: [
          {
            foreignKeyName: 'ticket_messages_agent_id_fkey';
            columns: ['agent_id'];
            referencedRelation: 'users';
            referencedColumns: ['id'];
          },
          {
            foreignKeyName: 'ticket_messages_ticket_id_fkey';
            columns: ['ticket_id'];
            referencedRelation: 'tickets';
            referencedColumns: ['id'];
          },
        ];
      };
      tickets: {
        Row: {
          created_at: string;
          funding_id: string | null;
          id: string;
          order_id: string | null;
          status: Database['public']['Enums']['ticket_status'];
          status_since: string;
          subject: string;
          user_id: string;
        };
        Insert: {
          created_at?: string;
          funding_id?: string | null;
          id?: string;
          order_id?: string | null;
          status?: Database['public']['Enums']['ticket_status'];
          status_since?: string;
          subject: string;
          user_id: string;
        };
        Update: {
          created_at?: string;
          funding_id?: string | null;
          id?: string;
          order_id?: string | null;
          status?: Database['public']['Enums']['ticket_status'];
          status_since?: string;
          subject?: string;
          user_id?: string;
        };
        Relationships: [
          {
            foreignKeyName: 'tickets_funding_id_fkey';
            columns: ['funding_id'];
            referencedRelation: 'fundings';
            referencedColumns: ['id'];
          },
          {
            foreignKeyName: 'tickets_order_id_fkey';
            columns: ['order_id'];
            referencedRelation: 'orders';
            referencedColumns: ['id'];
          },
          {
            foreignKeyName: 'tickets_user_id_fkey';
            columns: ['user_id'];
            referencedRelation: 'users';
            referencedColumns: ['id'];
          },
        ];
      };
      users: {
        Row: {
          auth_uid: string | null;
          capped_after_entry: number | null;
          capped_until: string | null;
          created_at: string;
          email: string | null;
          full_name: string | null;
          id: string;
          phone: string | null;
          pin_attempts: number;
          pin_hash: string | null;
          pin_locked_until: string | null;
          pin_request_id: string | null;
          pin_salt: string;
          sign_in_changed_at: string | null;
          spending_paused: boolean;
          status: Database['public']['Enums']['account_status'];
          unclaimed: boolean;
        };
        Insert: {
          auth_uid?: string | null;
          capped_after_entry?: number | null;
          capped_until?: string | null;
          created_at?: string;
          email?: string | null;
          full_name?: string | null;
          id?: string;
          phone?: string | null;
          pin_attempts?: number;
          pin_hash?: string | null;
          pin_locked_until?: string | null;
          pin_request_id?: string | null;
          pin_salt?: string;
          sign_in_changed_at?: string | null;
          spending_paused?: boolean;
          status?: Database['public']['Enums']['account_status'];
          unclaimed?: boolean;
        };
        Update: {
          auth_uid?: string | null;
          capped_after_entry?: number | null;
          capped_until?: string | null;
          created_at?: string;
          email?: string | null;
          full_name?: string | null;
          id?: string;
          phone?: string | null;
          pin_attempts?: number;
          pin_hash?: string | null;
          pin_locked_until?: string | null;
          pin_request_id?: string | null;
          pin_salt?: string;
          sign_in_changed_at?: string | null;
          spending_paused?: boolean;
          status?: Database['public']['Enums']['account_status'];
          unclaimed?: boolean;
        };
        Relationships: [];
      };
      wallets: {
        Row: {
          balance_kobo: number;
          updated_at: string;
          user_id: string;
        };
        Insert: {
          balance_kobo?: number;
          updated_at?: string;
          user_id: string;
        };
        Update: {
          balance_kobo?: number;
          updated_at?: string;
          user_id?: string;
        };
        Relationships: [
          {
            foreignKeyName: 'wallets_user_id_fkey';
            columns: ['user_id'];
            referencedRelation: 'users';
            referencedColumns: ['id'];
          },
        ];
      };
    };
    Views: {
      [_ in never]: never;
    };
    Functions: {
      admit_agent: { Args: Record<PropertyKey, never>; Returns: string };
      admit_verification: {
        Args: { p_request: Json; p_session_id: string };
        Returns: Json;
      };
      answer_ticket: {
        Args: {
          p_id: string;
          p_message: string;
          p_notice_id?: string;
          p_session_id: string;
          p_ticket_id: string;
        };
        Returns: Json;
      };
      attention_queue: { Args: { p_after?: Json }; Returns: Json };
      cancel_deletion: { Args: Record<PropertyKey, never>; Returns: Json };
      catalogue: {
        Args: { p_category: Database['public']['Enums']['category'] };
        Returns: Json;
      };
      claim_account: {
        Args: { p_full_name: string; p_phone: string };
        Returns: Json;
      };
      claim_decoders_to_check: { Args: { p_most: number }; Returns: Json };
      claim_orders_to_requery: { Args: { p_most: number }; Returns: Json };
      close_attention_item: {
        Args: { p_id: string; p_note: string };
        Returns: Json;
      };
      close_ticket: { Args: { p_id: string }; Returns: Json };
      credit_held_payment: {
        Args: {
          p_email: string;
          p_item_id: string;
          p_note: string;
          p_session_id: string;
        };
        Returns: Json;
      };
      delivery_to_check: {
        Args: { p_order_id: string; p_session_id: string };
        Returns: Json;
      };
      edit_decoder: {
        Args: { p_id: string; p_nickname?: string; p_reminders?: boolean };
        Returns: Json;
      };
      end_password_try: {
        Args: { p_right?: boolean; p_session_id: string; p_try_id: string };
        Returns: Json;
      };
      find_order_or_close_key: { Args: { p_key: string }; Returns: Json };
      find_transfer_account: { Args: { p_session_id: string }; Returns: Json };
      history: { Args: { p_after?: Json; p_filter: Json }; Returns: Json };
      home: { Args: Record<PropertyKey, never>; Returns: Json };
      keep_unreadable_webhook: { Args: { p_event: Json }; Returns: undefined };
      look_up: { Args: { p_after?: Json; p_spellings: Json }; Returns: Json };
      mark_funding_failed: { Args: { p_id: string }; Returns: undefined };
      newest_unread_notices: { Args: { p_most: number }; Returns: Json };
      notices: { Args: { p_after?: Json }; Returns: Json };
      open_card_funding: {
        Args: { p_amount_kobo: number; p_id: string; p_session_id: string };
        Returns: Json;
      };
      open_ticket: {
        Args: {
          p_id: string;
          p_message: string;
          p_subject: string;
          p_transaction_id?: string;
        };
        Returns: Json;
      };
      own_tickets: { Args: { p_after?: Json }; Returns: Json };
      place_order: {
        Args: {
          p_item: Json;
          p_key: string;
          p_pin_hash: string;
          p_repeat_seconds?: number;
          p_request_id: string;
          p_session_id: string;
          p_total_kobo: number;
        };
        Returns: Json;
      };
      read_notices: { Args: { p_id?: string }; Returns: undefined };
      receipt: { Args: { p_id: string }; Returns: Json };
      record_decoder_check: {
        Args: { p_answer: Json; p_id: string; p_notice_id?: string };
        Returns: Json;
      };
      record_payment: { Args: { p_event: Json }; Returns: undefined };
      record_verification: {
        Args: { p_details: Json; p_request: Json; p_session_id: string };
        Returns: Json;
      };
      refund_order: {
        Args: {
          p_notice_id?: string;
          p_order_id: string;
          p_reason: string;
          p_session_id: string;
        };
        Returns: Json;
      };
      register_push_token: {
        Args: { p_platform: string; p_token: string };
        Returns: Json;
      };
      remove_decoder: { Args: { p_id: string }; Returns: Json };
      remove_due_accounts: { Args: { p_most: number }; Returns: number };
      replace_catalogue: { Args: { p_providers: Json }; Returns: Json };
      reply_to_ticket: {
        Args: { p_id: string; p_message: string; p_ticket_id: string };
        Returns: Json;
      };
      request_deletion: { Args: { p_session_id: string }; Returns: Json };
      reset_pin: {
        Args: { p_pin_hash: string; p_request_id: string; p_session_id: string };
        Returns: Json;
      };
      save_transfer_account: {
        Args: { p_account: Json; p_user_id: string };
        Returns: boolean;
      };
      set_first_pin: {
        Args: { p_pin_hash: string; p_request_id: string; p_session_id: string };
        Returns: Json;
      };
      set_spending_paused: {
        Args: { p_customer_id: string; p_note: string; p_paused: boolean };
        Returns: Json;
      };
      settle_order: {
        Args: { p_answer: Json; p_notice_id?: string; p_order_id: string };
        Returns: Json;
      };
      start_password_try: {
        Args: { p_session_id: string; p_try_id: string };
        Returns: Json;
      };
      ticket_file: { Args: { p_id: string }; Returns: Json };
      ticket_queue: {
        Args: {
          p_after?: Json;
          p_status: Database['public']['Enums']['ticket_status'];
        };
        Returns: Json;
      };
      ticket_thread: { Args: { p_id: string }; Returns: Json };
      transaction_file: { Args: { p_id: string }; Returns: Json };
    };
    Enums: {
      account_status: 'active' | 'deletion_requested' | 'deleted';
      category: 'airtime' | 'data' | 'tv' | 'electricity' | 'exam';
      funding_channel: 'card' | 'transfer';
      funding_status: 'initiated' | 'success' | 'failed';
      ledger_kind: 'funding' | 'purchase' | 'refund';
      notice_kind: 'order' | 'funding' | 'security' | 'decoder' | 'ticket';
      order_status: 'created' | 'processing' | 'success' | 'pending' | 'failed' | 'refunded';
      ticket_author: 'user' | 'agent';
      ticket_status: 'open' | 'answered' | 'closed';
    };
    CompositeTypes: {
      [_ in never]: never;
    };
  };
};

type DatabaseWithoutInternals = Omit<Database, '__InternalSupabase'>;

type DefaultSchema = DatabaseWithoutInternals[Extract<keyof Database, 'public'>];

export type Tables<
  DefaultSchemaTableNameOrOptions extends
    keyof (DefaultSchema['Tables'] & DefaultSchema['Views']) | { schema: keyof DatabaseWithoutInternals },
  TableName extends (DefaultSchemaTableNameOrOptions extends {
    schema: keyof DatabaseWithoutInternals;
  }
    ? keyof (DatabaseWithoutInternals[DefaultSchemaTableNameOrOptions['schema']]['Tables'] &
        DatabaseWithoutInternals[DefaultSchemaTableNameOrOptions['schema']]['Views'])
    : never) = never,
> = DefaultSchemaTableNameOrOptions extends {
  schema: keyof DatabaseWithoutInternals;
}
  ? (DatabaseWithoutInternals[DefaultSchemaTableNameOrOptions['schema']]['Tables'] &
      DatabaseWithoutInternals[DefaultSchemaTableNameOrOptions['schema']]['Views'])[TableName] extends {
      Row: infer R;
    }
    ? R
    : never
  : DefaultSchemaTableNameOrOptions extends keyof (DefaultSchema['Tables'] & DefaultSchema['Views'])
    ? (DefaultSchema['Tables'] & DefaultSchema['Views'])[DefaultSchemaTableNameOrOptions] extends {
        Row: infer R;
      }
      ? R
      : never
    : never;

export type TablesInsert<
  DefaultSchemaTableNameOrOptions extends keyof DefaultSchema['Tables'] | { schema: keyof DatabaseWithoutInternals },
  TableName extends (DefaultSchemaTableNameOrOptions extends {
    schema: keyof DatabaseWithoutInternals;
  }
    ? keyof DatabaseWithoutInternals[DefaultSchemaTableNameOrOptions['schema']]['Tables']
    : never) = never,
> = DefaultSchemaTableNameOrOptions extends {
  schema: keyof DatabaseWithoutInternals;
}
  ? DatabaseWithoutInternals[DefaultSchemaTableNameOrOptions['schema']]['Tables'][TableName] extends {
      Insert: infer I;
    }
    ? I
    : never
  : DefaultSchemaTableNameOrOptions extends keyof DefaultSchema['Tables']
    ? DefaultSchema['Tables'][DefaultSchemaTableNameOrOptions] extends {
        Insert: infer I;
      }
      ? I
      : never
    : never;

export type TablesUpdate<
  DefaultSchemaTableNameOrOptions extends keyof DefaultSchema['Tables'] | { schema: keyof DatabaseWithoutInternals },
  TableName extends (DefaultSchemaTableNameOrOptions extends {
    schema: keyof DatabaseWithoutInternals;
  }
    ? keyof DatabaseWithoutInternals[DefaultSchemaTableNameOrOptions['schema']]['Tables']
    : never) = never,
> = DefaultSchemaTableNameOrOptions extends {
  schema: keyof DatabaseWithoutInternals;
}
  ? DatabaseWithoutInternals[DefaultSchemaTableNameOrOptions['schema']]['Tables'][TableName] extends {
      Update: infer U;
    }
    ? U
    : never
  : DefaultSchemaTableNameOrOptions extends keyof DefaultSchema['Tables']
    ? DefaultSchema['Tables'][DefaultSchemaTableNameOrOptions] extends {
        Update: infer U;
      }
      ? U
      : never
    : never;

export type Enums<
  DefaultSchemaEnumNameOrOptions extends keyof DefaultSchema['Enums'] | { schema: keyof DatabaseWithoutInternals },
  EnumName extends (DefaultSchemaEnumNameOrOptions extends {
    schema: keyof DatabaseWithoutInternals;
  }
    ? keyof DatabaseWithoutInternals[DefaultSchemaEnumNameOrOptions['schema']]['Enums']
    : never) = never,
> = DefaultSchemaEnumNameOrOptions extends {
  schema: keyof DatabaseWithoutInternals;
}
  ? DatabaseWithoutInternals[DefaultSchemaEnumNameOrOptions['schema']]['Enums'][EnumName]
  : DefaultSchemaEnumNameOrOptions extends keyof DefaultSchema['Enums']
    ? DefaultSchema['Enums'][DefaultSchemaEnumNameOrOptions]
    : never;

export type CompositeTypes<
  PublicCompositeTypeNameOrOptions extends
    keyof DefaultSchema['CompositeTypes'] | { schema: keyof DatabaseWithoutInternals },
  CompositeTypeName extends (PublicCompositeTypeNameOrOptions extends {
    schema: keyof DatabaseWithoutInternals;
  }
    ? keyof DatabaseWithoutInternals[PublicCompositeTypeNameOrOptions['schema']]['CompositeTypes']
    : never) = never,
> = PublicCompositeTypeNameOrOptions extends {
  schema: keyof DatabaseWithoutInternals;
}
  ? DatabaseWithoutInternals[PublicCompositeTypeNameOrOptions['schema']]['CompositeTypes'][CompositeTypeName]
  : PublicCompositeTypeNameOrOptions extends keyof DefaultSchema['CompositeTypes']
    ? DefaultSchema['CompositeTypes'][PublicCompositeTypeNameOrOptions]
    : never;

export const Constants = {
  public: {
    Enums: {
      account_status: ['active', 'deletion_requested', 'deleted'],
      category: ['airtime', 'data', 'tv', 'electricity', 'exam'],
      funding_channel: ['card', 'transfer'],
      funding_status: ['initiated', 'success', 'failed'],
      ledger_kind: ['funding', 'purchase', 'refund'],
      notice_kind: ['order', 'funding', 'security', 'decoder', 'ticket'],
      order_status: ['created', 'processing', 'success', 'pending', 'failed', 'refunded'],
      ticket_author: ['user', 'agent'],
      ticket_status: ['open', 'answered', 'closed'],
    },
  },
} as const;
