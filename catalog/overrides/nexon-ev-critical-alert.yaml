meaning:
  en: There is a fault in the electric drive. Red means that it is serious. With HV Critical Alert, steady or flashing, do not drive. If the display says "Evacuate", get everyone far from the car at once.
  hi: गाड़ी चलाने वाले सिस्टम में खराबी है। लाल बत्ती का मतलब गंभीर खराबी है। HV Critical Alert लगातार जले या जले-बुझे, गाड़ी न चलाएँ। डिस्प्ले पर "Evacuate" लिखा हो, तो सबको तुरंत गाड़ी से काफ़ी दूर ले जाएँ।
