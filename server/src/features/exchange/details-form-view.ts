import { ICONS } from "../../pages/icons";
import { compileTemplate } from "../../pages/template";
import type { DetailsFormField } from "./details-form";

export interface DetailsFormState {
  isSent?: boolean;
  values?: Partial<Record<DetailsFormField, string>>;
  fieldErrors?: Partial<Record<DetailsFormField, string[]>>;
  submitError?: string;
}

interface FormField {
  name: DetailsFormField;
  label: string;
  type: "text" | "email" | "tel" | "textarea";
  autocomplete: string;
}

export const DETAILS_FORM_FIELDS: readonly FormField[] = [
  { name: "name", label: "Name", type: "text", autocomplete: "name" },
  { name: "email", label: "Email", type: "email", autocomplete: "email" },
  { name: "phone", label: "Phone", type: "tel", autocomplete: "tel" },
  { name: "title", label: "Title (optional)", type: "text", autocomplete: "organization-title" },
  { name: "company", label: "Company (optional)", type: "text", autocomplete: "organization" },
  { name: "message", label: "Message (optional)", type: "textarea", autocomplete: "off" },
];

const FIELD_ATTRIBUTES = `id="<%= it.name %>" name="<%= it.name %>" dir="auto"
  autocomplete="<%= it.autocomplete %>" aria-invalid="<%= Boolean(it.error) %>"
  aria-describedby="<%= it.name %>-error"`;

const renderField = compileTemplate<FormField & { value: string; error: string }>(`
<div>
  <label class="small" for="<%= it.name %>"><%= it.label %></label>
  <% if (it.type === "textarea") { %>
  <textarea ${FIELD_ATTRIBUTES} rows="2"><%= it.value %></textarea>
  <% } else { %>
  <input ${FIELD_ATTRIBUTES} type="<%= it.type %>" value="<%= it.value %>">
  <% } %>
  <p class="error" id="<%= it.name %>-error"><%= it.error %></p>
</div>`);

const renderSection = compileTemplate<DetailsFormState & { name: string; fieldsHtml: string }>(`
<section id="reply" class="panel padded">
  <% if (it.isSent) { %>
  <div class="stack tight centered" role="status">
    <div class="badge large">${ICONS.check}</div>
    <h2>Details sent</h2>
    <p class="small"><bdi><%= it.name %></bdi> will see them in Kithline.</p>
  </div>
  <% } else { %>
  <form class="stack" method="post" action="#reply" novalidate>
    <div>
      <h2>Send your details back</h2>
      <p class="small">Only <bdi><%= it.name %></bdi> gets them. You don't need an account.</p>
    </div>
    <% if (it.submitError) { %><p class="error notice" role="alert"><%= it.submitError %></p><% } %>
    <%~ it.fieldsHtml %>
    <button class="button primary">Send my details</button>
  </form>
  <% } %>
</section>`);

export function renderDetailsForm(recipientName: string, state: DetailsFormState): string {
  const fieldsHtml = DETAILS_FORM_FIELDS.map((field) =>
    renderField({
      ...field,
      value: state.values?.[field.name] ?? "",
      error: state.fieldErrors?.[field.name]?.[0] ?? "",
    }),
  ).join("");
  return renderSection({ ...state, name: recipientName, fieldsHtml });
}
