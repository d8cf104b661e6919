greeting:
  en: "Hello! What would you like to know about your farm?"
  hi: "नमस्ते! अपनी खेती के बारे में क्या जानना चाहेंगे?"
  ta: "வணக்கம்! உங்கள் விவசாயம் பற்றி என்ன தெரிய வேண்டும்?"
disclaimer:
  en: "This is advice only, so check your field before you act."
  hi: "यह केवल सलाह है, कोई भी कदम उठाने से पहले खेत देख लें।"
  ta: "இது ஆலோசனை மட்டுமே, செய்வதற்கு முன் வயலைப் பார்த்துக்கொள்ளுங்கள்."
unknown:
  en: "I do not know the answer to that."
  hi: "इसका जवाब मुझे नहीं पता।"
  ta: "இதற்கான பதில் எனக்குத் தெரியவில்லை."
suggestions:
  irrigation: { en: "Should I water today?", hi: "क्या आज पानी दूँ?", ta: "இன்று தண்ணீர் பாய்ச்சலாமா?" }
  weather: { en: "Will it rain?", hi: "क्या बारिश होगी?", ta: "மழை வருமா?" }
  crop_health: { en: "How is my crop?", hi: "मेरी फसल कैसी है?", ta: "என் பயிர் எப்படி இருக்கிறது?" }
  fertilizer: { en: "How much urea?", hi: "यूरिया कितना डालूँ?", ta: "யூரியா எவ்வளவு போட வேண்டும்?" }
