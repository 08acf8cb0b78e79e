import { looseName } from './cells';

/**
 * A way in which offices head a field's columns. It is used only while the field has no column
 * under a documented heading, `--map`, or an earlier way.
 */
export interface CommonHeading {
  field: string;
  /** For each column that it takes, the headings that would do, the likeliest first. */
  columns: string[][];
  /** It is used only if the field does have a column, and adds to that. */
  adds?: boolean;
}

const headed = (field: string, ...columns: string[]): CommonHeading => ({
  field,
  columns: columns.map((headings) => headings.split(',').map(looseName)),
});

const NAME_PARTS = [
  'First Name, Forename, Forenames, Given Name',
  'Last Name, Surname, Family Name',
];
const PHONE =
  'Phone, Telephone, Tel, Phone Number, Telephone Number, Phone No, Tel No, Home Phone, Contact Number';
const MOBILE = 'Mobile, Mobile Phone, Mobile Number, Mobile No, Cell, Cell Phone';
const STREET = 'Street, Street 1, Street Address, Addr, Addr 1';
const STREET_2 = 'Street 2, Addr 2';

export const USER_HEADINGS = [
  headed('username', 'Login, User, User ID'),
  headed('displayName', 'Full Name'),
  headed('displayName', ...NAME_PARTS),
  headed('displayName', 'Name', 'Surname'),
  headed('displayName', 'Name'),
];

export const CUSTOMER_HEADINGS = [
  headed(
    'ref',
    'Customer Ref, Reference, Account Ref, Customer ID, Customer Number, Customer No, Customer Code, Account Number, Account No, Account, Code, ID',
  ),
  headed('name', 'Customer Name, Full Name, Account Name'),
  headed('name', ...NAME_PARTS),
  headed('name', 'Customer, Company Name, Company'),
  headed('addressLines', STREET, STREET_2, 'Street 3, Addr 3'),
  headed('addressLines', STREET, STREET_2),
  headed('addressLines', STREET),
  { ...headed('addressLines', 'Town, City, Town/City, City/Town, Post Town'), adds: true },
  { ...headed('addressLines', 'County, State, Province, County/State'), adds: true },
  headed('postcode', 'Postal Code, Zip, Zip Code, Eircode'),
  headed('lng', 'Lon, Long'),
  headed('phoneNote', PHONE, MOBILE),
  headed('phoneNote', `${PHONE}, ${MOBILE}`),
];

export const catalogueHeadings = (priceField: string) => [
  headed(
    'code',
    'SKU, Part Number, Part No, Part Code, Product Code, Item Code, Stock Code, Item Number, Item No',
  ),
  headed('description', 'Name, Product Name, Part Name, Item Name, Item Description, Desc'),
  headed(priceField, 'Unit Price, Selling Price, Sell Price, Sales Price, Retail Price'),
  headed('cost', 'Cost Price, Unit Cost, Purchase Price'),
  headed(
    'stockQty',
    'In Stock, Qty In Stock, Quantity In Stock, Stock Level, On Hand, Qty On Hand, Quantity On Hand',
  ),
  headed('unit', 'UOM, Unit Of Measure, Per'),
  headed('minimumQuantity', 'Minimum, Minimum Qty, Min Qty'),
];

export const JOB_HEADINGS = [
  headed('number', 'Job No, Job Ref, Job ID, Job'),
  headed('type', 'Job Type'),
  headed(
    'customer',
    'Customer Ref, Account Ref, Customer ID, Customer Number, Customer No, Account',
  ),
  headed('assignee', 'Assigned To, Engineer, Technician, Driver'),
  headed('date', 'Scheduled Date, Job Date, Visit Date, Delivery Date'),
  headed('scheduledStart', 'Start, Start Time, From'),
  headed('scheduledEnd', 'End, End Time, Finish, To'),
  headed('itemDescription', 'Item, Appliance'),
  headed('faultDescription', 'Fault, Problem'),
  headed('product', 'Product Code, SKU'),
  headed('serial', 'Serial Number, Serial No'),
  headed('claimRef', 'Claim Reference, Claim Number, Claim No'),
];

/** Adds to `columns`, which holds the places of each field's columns, those that `ways` find. */
export function addCommonColumns(
  columns: Map<string, number[]>,
  looseHeadings: readonly string[],
  ways: readonly CommonHeading[],
): void {
  for (const { field, columns: wanted, adds = false } of ways) {
    if (columns.has(field) !== adds) continue;
    const taken = [...columns.values()].flat();
    const found = wanted.flatMap(
      (headings) =>
        headings
          .map((heading) => looseHeadings.indexOf(heading))
          .find((at) => at >= 0 && !taken.includes(at)) ?? [],
    );
    if (found.length === wanted.length)
      columns.set(field, [...(columns.get(field) ?? []), ...found]);
  }
}
