/**
 * Each row lists the names of one state, canonical name first. Delhi, Chandigarh and Puducherry
 * are matched as cities.
 */
export const STATE_NAMES: string[][] = [
  // One row, because addresses written before 2014 put Hyderabad in Andhra Pradesh.
  ['Andhra Pradesh', 'Telangana', 'AP', 'TS', 'TG', 'आंध्र प्रदेश', 'तेलंगाना'],
  ['Arunachal Pradesh', 'अरुणाचल प्रदेश'],
  ['Assam', 'असम'],
  ['Bihar', 'बिहार'],
  ['Chhattisgarh', 'छत्तीसगढ़'],
  ['Goa', 'गोवा'],
  ['Gujarat', 'गुजरात'],
  ['Haryana', 'हरियाणा'],
  ['Himachal Pradesh', 'हिमाचल प्रदेश'],
  ['Jammu and Kashmir', 'Jammu & Kashmir', 'जम्मू और कश्मीर', 'जम्मू-कश्मीर'],
  ['Jharkhand', 'झारखंड'],
  ['Karnataka', 'कर्नाटक'],
  ['Kerala', 'केरल'],
  ['Ladakh', 'लद्दाख'],
  ['Madhya Pradesh', 'MP', 'मध्य प्रदेश'],
  ['Maharashtra', 'MH', 'महाराष्ट्र'],
  ['Manipur', 'मणिपुर'],
  ['Meghalaya', 'मेघालय'],
  ['Mizoram', 'मिज़ोरम'],
  ['Nagaland', 'नागालैंड'],
  ['Odisha', 'Orissa', 'ओडिशा', 'उड़ीसा'],
  ['Punjab', 'पंजाब'],
  ['Rajasthan', 'राजस्थान'],
  ['Sikkim', 'सिक्किम'],
  ['Tamil Nadu', 'Tamilnadu', 'TN', 'तमिलनाडु'],
  ['Tripura', 'त्रिपुरा'],
  ['Uttar Pradesh', 'UP', 'उत्तर प्रदेश'],
  ['Uttarakhand', 'Uttaranchal', 'उत्तराखंड'],
  ['West Bengal', 'WB', 'पश्चिम बंगाल'],
];
